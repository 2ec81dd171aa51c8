import {BOOKING_NOTE, totalOf} from '@gyeol/domain/booking';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import {shownDataOf} from '../../components/states/Loaded.jsx';
import {useFeedback} from '../../hooks/useFeedback.js';
import {useForm} from '../../hooks/useForm.js';
import {useWords} from '../../hooks/useWords.js';
import {
  useRequestBookingMutation,
  useSetSharingMutation,
} from '../../queries/bookings.js';
import {useWorkQuery} from '../../queries/portfolio.js';

export const STEPS = ['services', 'time', 'summary'];

// Where to send her when the server refuses the request.
const STEP_TO_MEND = {
  slot_taken: 'time',
  time_not_offered: 'time',
  visits_overlap: 'time',
  service_unavailable: 'services',
};

const readInstant = text =>
  Number.isNaN(Date.parse(text)) ? null : new Date(text).toISOString();

function firstStepOf(services, {serviceIds, startsAt}) {
  if (services.length === 0 || services.length < serviceIds.length) {
    return 'services';
  }
  return startsAt ? 'summary' : 'time';
}

export function useBookingDraft(designer, params) {
  const {t} = useWords();
  const navigation = useNavigation();
  const feedback = useFeedback();
  const [requestBooking] = useRequestBookingMutation();
  const [setSharing] = useSetSharingMutation();
  const look = shownDataOf(
    useWorkQuery({id: params.workId}, {skip: !params.workId}),
  );
  const [given] = useState(() => ({
    serviceIds: params.serviceIds?.split(',') ?? [],
    startsAt: readInstant(params.startsAt),
    attempt: uuid(),
  }));

  // A suggested price holds for the suggested service at the suggested time.
  function termsOf({serviceIds, startsAt}) {
    const [suggestedId] = given.serviceIds;
    const isSuggested =
      Boolean(params.suggestionId) &&
      serviceIds.includes(suggestedId) &&
      startsAt === given.startsAt;
    const listed = serviceIds.flatMap(id =>
      designer.services.filter(service => service.id === id),
    );
    const services = listed.map(service =>
      isSuggested && service.id === suggestedId
        ? {...service, price: Number(params.price)}
        : service,
    );
    return {services, isSuggested, listedTotal: totalOf(listed)};
  }

  const [firstStep] = useState(() =>
    firstStepOf(termsOf(given).services, given),
  );
  const [step, setStep] = useState(firstStep);
  // The menu's total when she last chose, so that a later change is pointed out.
  const [knownTotal, setKnownTotal] = useState(
    () =>
      (firstStep !== 'services' && Number(params.lastTotal)) ||
      termsOf(given).listedTotal,
  );

  const form = useForm({
    initial: {
      ...given,
      startsAt: given.startsAt ?? readInstant(params.near),
      note: '',
      profileShared: false,
      recordsShared: false,
    },
    rules: {note: BOOKING_NOTE},
    async onSubmit({attempt, ...request}) {
      const {services, isSuggested} = termsOf(request);
      const {data, error} = await requestBooking({
        ...request,
        headers: {'Idempotency-Key': attempt},
        designerId: designer.id,
        serviceIds: services.map(({id}) => id),
        expectedTotal: totalOf(services),
        portfolioItemId: look?.id,
        suggestionId: isSuggested ? params.suggestionId : undefined,
      });
      if (error) {
        setStep(STEP_TO_MEND[error.code] ?? 'summary');
        throw error;
      }
      // A retry gets the first try's booking back, with the consent given then.
      const {profileShared, recordsShared} = request;
      if (
        data.profileShared !== profileShared ||
        data.recordsShared !== recordsShared
      ) {
        await setSharing({id: data.id, profileShared, recordsShared}).unwrap();
      }
      feedback.succeeded(t('booking.sent'));
      navigation.replace('Appointment', {id: data.id});
    },
  });

  // Sending the same choice again is a retry; a different choice is a new request.
  function choose(name, value) {
    form.set(name, value);
    form.set('attempt', uuid());
  }

  const terms = termsOf(form.values);
  const hasLostService = terms.services.length < form.values.serviceIds.length;

  return {
    ...terms,
    hasLostService,
    form,
    look,
    step: hasLostService ? 'services' : step,
    firstStep,
    setStep,
    knownTotal,
    near: readInstant(params.date),
    hadSuggestion: Boolean(params.suggestionId),
    chooseTime: startsAt => choose('startsAt', startsAt),
    chooseServices(serviceIds) {
      choose('serviceIds', serviceIds);
      setStep('services');
      setKnownTotal(termsOf({serviceIds}).listedTotal);
    },
  };
}
