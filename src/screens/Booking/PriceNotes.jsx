import {Banner} from '../../components/Banner.jsx';
import {useWords} from '../../hooks/useWords.js';

export function PriceNotes({
  draft: {knownTotal, listedTotal, isSuggested, hadSuggestion},
}) {
  const {t, format} = useWords();
  if (isSuggested) {
    return (
      <Banner icon="pricetag-outline" text={t('booking.suggestedPrice')} />
    );
  }
  return (
    <>
      {hadSuggestion && <Banner tone="waiting" text={t('booking.menuPrice')} />}
      {knownTotal !== listedTotal && (
        <Banner
          role="alert"
          tone="waiting"
          icon="pricetag-outline"
          text={t('booking.priceChanged', {
            before: format.won(knownTotal),
            now: format.won(listedTotal),
          })}
        />
      )}
    </>
  );
}
