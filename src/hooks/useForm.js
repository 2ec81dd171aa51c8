import {getIn, setIn, useFormik} from 'formik';
import {useFeedback} from './useFeedback.js';

function readAll(rules, typed) {
  let values = typed;
  const problems = {};
  for (const [name, rule] of Object.entries(rules)) {
    const {value, problem} = rule.read(getIn(typed, name) ?? '', typed);
    if (problem) {
      problems[name] = problem;
    } else {
      values = setIn(values, name, value);
    }
  }
  return {values, problems};
}

// Formik, run by the field rules that the server uses too. `onSubmit` gets the
// cleaned values; if it fails, what was typed stays and the reason shows.
export function useForm({initial, rules = {}, onSubmit}) {
  const feedback = useFeedback();
  const formik = useFormik({
    initialValues: initial,
    validate: typed => readAll(rules, typed).problems,
    async onSubmit(typed, {setStatus}) {
      setStatus(undefined);
      try {
        await onSubmit(readAll(rules, typed).values);
      } catch (failure) {
        if (failure instanceof Error) {
          throw failure;
        }
        setStatus(failure);
      }
    },
  });
  const wasTried = formik.submitCount > 0;
  const hasProblems = wasTried && !formik.isValid;

  return {
    values: formik.values,
    cleanValues: formik.isValid ? readAll(rules, formik.values).values : null,
    rules,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    failure:
      formik.status ?? (hasProblems ? {code: 'invalid_input'} : undefined),
    valueOf: name => getIn(formik.values, name),
    problemOf: name =>
      (wasTried && formik.errors[name]) ||
      formik.status?.errors?.find(({field}) => field === name),
    // `change` is the new value, or a function of the current one.
    set(name, change) {
      formik.setStatus(undefined);
      formik.setFormikState(state => {
        const values = setIn(
          state.values,
          name,
          typeof change === 'function'
            ? change(getIn(state.values, name))
            : change,
        );
        return {...state, values, errors: readAll(rules, values).problems};
      });
    },
    submit: () =>
      formik.isSubmitting
        ? undefined
        : formik.submitForm().catch(feedback.failed),
    reset: formik.resetForm,
  };
}

// A rule for a value that is picked rather than typed.
export const mustBe = (isFine, code) => ({
  read: (value, values) =>
    isFine(value, values) ? {value} : {problem: {code}},
});

// The fields of `blank`, with the values that `saved` has for them.
export const filledFrom = (saved, blank) =>
  Object.fromEntries(
    Object.entries(blank).map(([name, empty]) => [
      name,
      saved?.[name] ?? empty,
    ]),
  );
