import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {Banner} from '../../components/Banner.jsx';
import {Button} from '../../components/controls/Button.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {useHasBlocked} from '../../components/trust/useBlockOption.js';
import {useWords} from '../../hooks/useWords.js';
import {AnswerTabs, useChosenAnswer} from './AnswerTabs.jsx';
import {Exchange} from './Exchange.jsx';
import {Question} from './Question.jsx';
import {ReplyBar, useDraft} from './ReplyBar.jsx';

// It opens at the question, unless there is something unread further down, and
// follows what arrives afterwards.
function useFollowing(answer, isUnread) {
  const ref = useRef(null);
  const length = answer
    ? answer.messages.length + answer.suggestions.length
    : 0;
  const hasUnreadMessages = isUnread && answer?.messages.length > 0;
  const shown = useRef({
    id: answer?.id,
    length: hasUnreadMessages ? 0 : length,
  });
  function onContentSizeChange() {
    if (answer?.id === shown.current.id && length > shown.current.length) {
      ref.current.scrollToEnd();
    }
    shown.current = {id: answer?.id, length};
  }
  return {ref, onContentSizeChange};
}

export function Conversation({thread}) {
  const {t, explain} = useWords();
  const navigation = useNavigation();
  const {id, answers, standing} = thread;
  const choice = useChosenAnswer(answers);
  const {answer} = choice;
  const drafting = useDraft(answer?.id);
  const following = useFollowing(answer, thread.isUnread);
  const hasBlockedDesigner = useHasBlocked(answer?.designerId);
  const isCustomer = standing === 'customer';
  const stop =
    (thread.status === 'closed' && 'consultation_closed') ||
    (thread.moderation !== 'visible' && 'under_moderation') ||
    ((thread.isBlocked || hasBlockedDesigner) && 'blocked') ||
    (answer?.designer === null && 'designer_unavailable');

  return (
    <>
      <Body gap={12} {...following}>
        <Question thread={thread} />
        {answers.length > 1 && <AnswerTabs answers={answers} {...choice} />}
        {answer && (
          <Exchange
            key={answer.id}
            thread={thread}
            answer={answer}
            isOpen={!stop}
          />
        )}
        {!answer && isCustomer && !stop && (
          <EmptyState
            icon="hourglass-outline"
            title={t('consult.waiting')}
            text={t('consult.waitingHint')}
          />
        )}
      </Body>
      {stop && (
        <Footer>
          <Banner
            tone="quiet"
            icon="lock-closed-outline"
            text={explain({code: stop})}
          />
        </Footer>
      )}
      {!stop && answer && (
        <ReplyBar
          {...drafting}
          answerId={answer.id}
          name={isCustomer ? answer.designer.displayName : thread.customerName}
        />
      )}
      {!stop && !answer && !isCustomer && (
        <Footer>
          <Button
            label={t('consult.answer')}
            onPress={() => navigation.navigate('Answer', {id})}
          />
        </Footer>
      )}
    </>
  );
}
