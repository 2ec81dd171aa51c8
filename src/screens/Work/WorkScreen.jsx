import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/controls/Button.jsx';
import {DesignerLink} from '../../components/designers/DesignerLink.jsx';
import {Hint} from '../../components/Hint.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {MoreButton} from '../../components/overlays/MoreButton.jsx';
import {Loaded, shownDataOf} from '../../components/states/Loaded.jsx';
import {SaveLookButton} from '../../components/styles/SaveLookButton.jsx';
import {useReportOption} from '../../components/trust/useReportOption.js';
import {useBook} from '../../components/works/useBook.js';
import {VisitReview} from '../../components/works/VisitReview.jsx';
import {WorkShowcase} from '../../components/works/WorkShowcase.jsx';
import {useAccount} from '../../hooks/useAccount.js';
import {useWords} from '../../hooks/useWords.js';
import {dotted} from '../../i18n/phrases.js';
import {useWorkQuery} from '../../queries/portfolio.js';

// The header may cut a longer title short, so that goes under the photos.
const SHORT_TITLE = 14;

function Actions({work: {id, title, imageUrl, designerId}}) {
  const account = useAccount();
  const reportOption = useReportOption('work', id);
  return (
    <>
      {account.role === 'customer' && (
        <SaveLookButton look={{portfolioItemId: id, title, imageUrl}} />
      )}
      <MoreButton
        title={title}
        options={[account.id !== designerId && reportOption]}
      />
    </>
  );
}

function WorkFooter({work: {id, designerId, service, isVerified}}) {
  const {t, format} = useWords();
  const navigation = useNavigation();
  const account = useAccount();
  const isOnMenu = !service.archivedAt;
  const book = useBook(designerId);
  const bookLook = () =>
    book({workId: id, ...(isOnMenu && {serviceIds: service.id})});
  return (
    <Footer
      figure={isOnMenu && format.won(service.price)}
      note={dotted([service.name, format.duration(service.durationMin)])}
      above={
        !isOnMenu && <Hint text={t('work.serviceGone', {name: service.name})} />
      }>
      {account.id === designerId && !isVerified ? (
        <Button
          label={t('work.edit')}
          onPress={() => navigation.navigate('EditWork', {id})}
        />
      ) : (
        <Button
          label={t('work.book')}
          disabled={account.role !== 'customer'}
          onPress={bookLook}
        />
      )}
    </Footer>
  );
}

export function WorkScreen({route: {params}}) {
  const query = useWorkQuery({id: params.id});
  const work = shownDataOf(query);
  const isTitleLong = work?.title.length > SHORT_TITLE;
  return (
    <Screen
      title={isTitleLong ? work.designer.displayName : work?.title}
      actions={work && <Actions work={work} />}>
      <Loaded query={query} skeleton="page">
        {() => (
          <>
            <Body gap={12}>
              <WorkShowcase work={work} hasTitle={isTitleLong} />
              <DesignerLink designer={work.designer} />
              {work.review && <VisitReview review={work.review} />}
            </Body>
            <WorkFooter work={work} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
