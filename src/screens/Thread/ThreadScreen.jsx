import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {Screen} from '../../components/layout/Screen.jsx';
import {Loaded, shownDataOf} from '../../components/states/Loaded.jsx';
import {ThreadStatusTag} from '../../components/ThreadStatusTag.jsx';
import {useWords} from '../../hooks/useWords.js';
import {
  useMarkThreadReadMutation,
  useThreadQuery,
} from '../../queries/consultations.js';
import {threadOpened} from '../../store/connection.js';
import {Conversation} from './Conversation.jsx';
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
