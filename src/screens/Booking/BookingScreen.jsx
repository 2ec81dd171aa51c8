import {Screen} from '../../components/layout/Screen.jsx';
import {Loaded, shownDataOf} from '../../components/states/Loaded.jsx';
import {useWords} from '../../hooks/useWords.js';
import {useDesignerQuery} from '../../queries/designers.js';
import {BookingSteps} from './BookingSteps.jsx';

// Params pre-fill it: serviceIds, workId (the look), date (a day to open on),
// near (a time, picked if it is free), lastTotal (Book again), or suggestionId
// with its startsAt and price.
export function BookingScreen({route: {params}}) {
  const {t} = useWords();
  const query = useDesignerQuery({id: params.designerId});
  const designer = shownDataOf(query);
  return designer ? (
    <BookingSteps designer={designer} params={params} />
  ) : (
    <Screen title={t('designer.book')}>
      <Loaded query={query} />
    </Screen>
  );
}
