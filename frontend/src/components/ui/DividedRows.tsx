import { Fragment, type ReactElement } from 'react';
import { Divider } from './Divider';

/** Puts a Divider between keyed rows. */
export function DividedRows({ children }: { children: ReactElement[] }): ReactElement[] {
  return children.map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));
}
