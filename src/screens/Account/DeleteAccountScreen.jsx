import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Banner} from '../../components/Banner.jsx';
import {Button} from '../../components/controls/Button.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {TimelineItem} from '../../components/layout/TimelineItem.jsx';
import {ConfirmSheet} from '../../components/overlays/ConfirmSheet.jsx';
import {Text} from '../../components/Text.jsx';
import {useAccount} from '../../hooks/useAccount.js';
import {useFeedback} from '../../hooks/useFeedback.js';
import {useOverlays} from '../../hooks/useOverlays.js';
import {useWords} from '../../hooks/useWords.js';
import {
  useDeletionEffectsQuery,
  useRequestDeletionMutation,
} from '../../queries/account.js';
import {signedOut} from '../../store/session.js';

export function DeleteAccountScreen() {
  const {t} = useWords();
  const open = useOverlays();
  const dispatch = useDispatch();
  const feedback = useFeedback();
  const {role} = useAccount();
  const count = useDeletionEffectsQuery().data?.futureBookings;
  const [requestDeletion] = useRequestDeletionMutation();

  const confirm = () =>
    open(ConfirmSheet, {
      title: t('account.deleteTitle'),
      body: t('account.deletion.undo'),
      action: t('common.delete'),
      isDestructive: true,
      async onConfirm() {
        await requestDeletion().unwrap();
        dispatch(signedOut());
        feedback.say(t('account.deletionAsked'));
      },
    });

  const stays =
    role === 'designer'
      ? t('account.deletion.designerStays')
      : t('account.deletion.customerStays');
  const stages = [
    [t('account.deletion.nowTitle'), t('account.deletion.now')],
    [t('account.deletion.undoTitle'), t('account.deletion.undo')],
    [t('account.deletion.thenTitle'), t('account.deletion.then')],
    [t('account.deletion.staysTitle'), stays],
  ];

  return (
    <Screen title={t('account.delete')}>
      <Body>
        <View>
          {stages.map(([when, text], index) => (
            <TimelineItem
              key={when}
              when={when}
              isLast={index === stages.length - 1}>
              <Text kind="lead">{text}</Text>
            </TimelineItem>
          ))}
        </View>
        {count > 0 && (
          <Banner
            tone="caution"
            icon="calendar-outline"
            text={t('account.willCancel', {count})}
          />
        )}
      </Body>
      <Footer>
        <Button
          kind="destructive"
          label={t('account.requestDeletion')}
          onPress={confirm}
        />
      </Footer>
    </Screen>
  );
}
