import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Button} from '../../components/controls/Button.jsx';
import {FavouriteButton} from '../../components/designers/FavouriteButton.jsx';
import {Hint} from '../../components/Hint.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {MoreButton} from '../../components/overlays/MoreButton.jsx';
import {ShareButton} from '../../components/ShareButton.jsx';
import {Loaded, shownDataOf} from '../../components/states/Loaded.jsx';
import {useBlockOption} from '../../components/trust/useBlockOption.js';
import {useReportOption} from '../../components/trust/useReportOption.js';
import {useBook} from '../../components/works/useBook.js';
import {useAccount} from '../../hooks/useAccount.js';
import {useWords} from '../../hooks/useWords.js';
import {placeOf} from '../../i18n/phrases.js';
import {linkTo} from '../../navigation/links.js';
import {useDesignerQuery} from '../../queries/designers.js';
import {ProfileTabs} from './ProfileTabs.jsx';

function Actions({designer}) {
  const {language} = useWords();
  const account = useAccount();
  const {id, displayName} = designer;
  const reportOption = useReportOption('designer', id);
  const blockOption = useBlockOption(id, displayName);
  return (
    <>
      <ShareButton
        lines={[
          displayName,
          placeOf(designer, language),
          linkTo(`designers/${id}`),
        ]}
      />
      {account.role === 'customer' && <FavouriteButton designer={designer} />}
      <MoreButton
        title={displayName}
        options={account.id === id ? [] : [reportOption, blockOption]}
      />
    </>
  );
}

function ProfileFooter({designerId}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const account = useAccount();
  const book = useBook(designerId);
  if (account.id === designerId) {
    return (
      <Footer above={<Hint icon="eye-outline" text={t('designer.ownView')} />}>
        <Button
          kind="outline"
          label={t('designer.editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Footer>
    );
  }
  return (
    account.role === 'customer' && (
      <Footer>
        <Button
          kind="outline"
          label={t('designer.ask')}
          onPress={() => navigation.navigate('NewConsultation', {designerId})}
        />
        <Button label={t('designer.book')} onPress={book} />
      </Footer>
    )
  );
}

export function DesignerScreen({route: {params}}) {
  const query = useDesignerQuery({id: params.id});
  const designer = shownDataOf(query);
  const [isPastIntro, setIsPastIntro] = useState(false);
  return (
    <Screen
      title={isPastIntro ? designer?.displayName : undefined}
      actions={designer && <Actions designer={designer} />}>
      <Loaded query={query} skeleton="profile">
        {() => (
          <>
            <ProfileTabs
              key={designer.id}
              designer={designer}
              isPastIntro={isPastIntro}
              onPastIntro={setIsPastIntro}
            />
            <ProfileFooter designerId={designer.id} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
