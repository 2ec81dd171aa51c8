import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button} from '../../components/controls/Button.jsx';
import {Choices} from '../../components/controls/Choices.jsx';
import {Hint} from '../../components/Hint.jsx';
import {Body} from '../../components/layout/Body.jsx';
import {Footer} from '../../components/layout/Footer.jsx';
import {Screen} from '../../components/layout/Screen.jsx';
import {EmptyState} from '../../components/states/EmptyState.jsx';
import {Loaded, shownDataOf} from '../../components/states/Loaded.jsx';
import {ThreadStatusTag} from '../../components/ThreadStatusTag.jsx';
import {useWords} from '../../hooks/useWords.js';
import {designerNameOr} from '../../i18n/phrases.js';
import {
  useMarkThreadReadMutation,
  useThreadQuery,
} from '../../queries/consultations.js';
import {threadOpened} from '../../store/connection.js';
import {Exchange} from './Exchange.jsx';
import {Question} from './Question.jsx';
import {ReplyBar} from './ReplyBar.jsx';
import {ThreadMenu} from './ThreadMenu.jsx';

function useLiveThread(id) {
  const dispatch = useDispatch();
  const query = useThreadQuery({id});
  const [markRead] = useMarkThreadReadMutation();
  const thread = shownDataOf(query);
  const isMember = Boolean(thread) && thread.standing !== 'browsing';
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isMember) {
      dispatch(threadOpened(id));
    }
  }, [dispatch, id, isMember]);

  useEffect(() => {
    if (thread?.isUnread && isFocused) {
      markRead({id});
    }
  }, [thread, isFocused, id, markRead]);
  return query;
}

function Conversation({thread}) {
  const {t, explain} = useWords();
  const navigation = useNavigation();
  const body = useRef(null);
  const [chosenId, setChosenId] = useState(null);
  const {id, answers, standing} = thread;
  const answer = answers.find(each => each.id === chosenId) ?? answers[0];
  const isCustomer = standing === 'customer';
  const stop =
    (thread.status === 'closed' && 'consultation_closed') ||
    (thread.moderation !== 'visible' && 'under_moderation') ||
    (thread.isBlocked && 'blocked');

  // It opens at the question, and follows what arrives afterwards.
  const length = answers.reduce(
    (sum, each) => sum + each.messages.length + each.suggestions.length,
    0,
  );
  const shownLength = useRef(length);
  function followNew() {
    if (length > shownLength.current) {
      body.current.scrollToEnd();
    }
    shownLength.current = length;
  }

  return (
    <>
      <Body ref={body} gap={12} onContentSizeChange={followNew}>
        <Question thread={thread} />
        {answers.length > 1 && (
          <Choices
            scrolls
            options={answers.map(each => each.id)}
            value={answer.id}
            labelOf={answerId =>
              designerNameOr(
                t,
                answers.find(each => each.id === answerId).designer
                  ?.displayName,
              )
            }
            onChange={setChosenId}
          />
        )}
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
          <Hint icon="lock-closed-outline" text={explain({code: stop})} />
        </Footer>
      )}
      {!stop && answer && (
        <ReplyBar
          key={answer.id}
          answerId={answer.id}
          name={
            isCustomer
              ? designerNameOr(t, answer.designer?.displayName)
              : thread.customerName
          }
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

export function ThreadScreen({route: {params}}) {
  const {t} = useWords();
  const query = useLiveThread(params.id);
  const thread = shownDataOf(query);
  return (
    <Screen
      title={t('consult.one')}
      actions={
        thread && (
          <>
            <ThreadStatusTag status={thread.status} />
            <ThreadMenu thread={thread} />
          </>
        )
      }>
      <Loaded query={query} skeleton="paragraphs">
        {() => <Conversation thread={thread} />}
      </Loaded>
    </Screen>
  );
}
