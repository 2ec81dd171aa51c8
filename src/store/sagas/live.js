import {buffers, eventChannel} from 'redux-saga';
import {fork, put, select, take, takeEvery} from 'redux-saga/effects';
import {io} from 'socket.io-client';
import {api, refreshEverything} from '../../queries/api.js';
import {
  connectionChanged,
  noticeArrived,
  selectIsOffline,
  threadOpened,
} from '../connection.js';
import {selectIsInGoodStanding, selectToken} from '../session.js';
import {waitFor} from './wait-for.js';

const RETRY_WAIT = 5000;

const THREAD_EVENTS = [
  'message:new',
  'answer:new',
  'preview:status',
  'suggestion:new',
  'consultation:changed',
];

const refresh = (...tags) => api.util.invalidateTags(tags);

// Events carry no content. Each says only what to fetch again, so none shows twice.
function listen(socket, emit, threadIds) {
  let retry;
  // Socket.IO reconnects after a drop, but not once the server has turned it
  // away. Asking for the account then signs out a device whose sign-in ended.
  function handleLoss() {
    if (!socket.active) {
      emit(refresh('Account'));
      clearTimeout(retry);
      retry = setTimeout(() => socket.connect(), RETRY_WAIT);
    }
  }
  let hasDropped = false;
  for (const event of ['disconnect', 'connect_error']) {
    socket.on(event, () => {
      hasDropped = true;
      handleLoss();
    });
  }
  socket.on('connect', () => {
    threadIds.forEach(id => emit(threadOpened(id)));
    if (hasDropped) {
      emit(connectionChanged({isServerReachable: true}));
      emit(refreshEverything());
    }
  });
  socket.on('notice:new', notice => {
    emit(refreshEverything({except: ['Search', 'Style', 'Lookbook']}));
    emit(noticeArrived(notice));
  });
  socket.on('sharing:changed', () => emit(refresh('Booking')));
  for (const event of THREAD_EVENTS) {
    socket.on(event, () => emit(refresh('Consultation')));
  }
  return () => {
    socket.off().disconnect();
    clearTimeout(retry);
  };
}

// An attempt that began during an outage may hang until its time-out.
function* reconnectAfterOutages(socket) {
  while (true) {
    yield* waitFor(selectIsOffline);
    yield* waitFor(state => !selectIsOffline(state));
    if (!socket.connected) {
      socket.disconnect().connect();
    }
  }
}

export function* stayLive({apiUrl}) {
  yield* waitFor(selectIsInGoodStanding);
  const socket = io(apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    auth: {token: yield select(selectToken)},
  });
  const threadIds = new Set();
  const actions = eventChannel(
    emit => listen(socket, emit, threadIds),
    buffers.expanding(),
  );

  yield fork(reconnectAfterOutages, socket);
  yield takeEvery(threadOpened.match, function* ({payload: id}) {
    threadIds.add(id);
    // What happened between the first fetch and the join is caught by fetching again.
    if (
      socket.connected &&
      (yield socket.emitWithAck('join', `consultation:${id}`).catch(() => null))
        ?.ok
    ) {
      yield put(refresh('Consultation'));
    }
  });
  try {
    while (true) {
      yield put(yield take(actions));
    }
  } finally {
    actions.close();
  }
}
