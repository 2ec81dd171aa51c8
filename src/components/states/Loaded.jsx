import {isPassing} from '../../queries/problems.js';
import {Body} from '../layout/Body.jsx';
import {ErrorState} from './ErrorState.jsx';
import {Skeleton} from './Skeleton.jsx';

// What a query may show: its last answer, unless the server has since refused.
export const shownDataOf = ({currentData, error}) =>
  error && !isPassing(error) ? undefined : currentData;

export function Waiting({query, skeleton, inline}) {
  return query.error && !query.isFetching ? (
    <ErrorState problem={query.error} inline={inline} onRetry={query.refetch} />
  ) : (
    <Skeleton shape={skeleton} />
  );
}

// Calls `children` with the query's data once there is some.
export function Loaded({query, skeleton, inline, children}) {
  const data = shownDataOf(query);
  if (data !== undefined) {
    return children(data);
  }
  const waiting = <Waiting query={query} skeleton={skeleton} inline={inline} />;
  return inline ? waiting : <Body>{waiting}</Body>;
}
