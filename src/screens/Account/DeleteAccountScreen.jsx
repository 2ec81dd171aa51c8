import {useDispatch} from 'react-redux';
import {Banner} from '../../components/Banner.jsx';
import {Button} from '../../components/controls/Button.jsx';
import {IconTile} from '../../components/IconTile.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {Row} from '../../components/layout/Row.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {Stack} from '../../components/layout/Stack.jsx';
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
    [
      'eye-off-outline',
      t('account.deletion.nowTitle'),
      t('account.deletion.now'),
    ],
    [
      'arrow-undo-outline',
      t('account.deletion.undoTitle'),
      t('account.deletion.undo'),
    ],
    [
      'trash-outline',
      t('account.deletion.thenTitle'),
      t('account.deletion.then'),
    ],
    ['archive-outline', t('account.deletion.staysTitle'), stays],
  ];

  return (
    <Screen title={t('account.delete')}>
      <Body>
        {count > 0 && (
          <Banner
            tone="caution"
            icon="calendar-outline"
            text={t('account.willCancel', {count})}
          />
        )}
        {stages.map(([icon, when, text]) => (
          <Row key={icon} gap={12} align="flex-start">
            <IconTile icon={icon} />
            <Stack grow gap={2}>
              <Text kind="name" role="heading">
                {when}
              </Text>
              <Text>{text}</Text>
            </Stack>
          </Row>
        ))}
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
