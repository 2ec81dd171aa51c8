import {useLayoutEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {NowContext} from '../hooks/useNow.js';

const TICK = 30_000;

export function ClockProvider({children}) {
  const offset = useSelector(state => state.connection.clockOffset);
  const [now, setNow] = useState(() => new Date(Date.now() + offset));
  useLayoutEffect(() => {
    const tick = () => setNow(new Date(Date.now() + offset));
    tick();
    const timer = setInterval(tick, TICK);
    return () => clearInterval(timer);
  }, [offset]);
  return <NowContext value={now}>{children}</NowContext>;
}
