import type {ReactElement, ReactNode} from 'react';

import {Clock} from '../../common/Clock';

interface ListScreenProps {
  title: ReactNode;
  children: ReactNode;
}

export function ListScreen({title, children}: ListScreenProps): ReactElement {
  return (
    <div className="list-screen">
      <Clock />
      <h3>{title}</h3>
      {children}
    </div>
  );
}
