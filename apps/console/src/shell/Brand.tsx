import type { ReactElement } from 'react';
import logo from './logo.svg';

export function Brand(): ReactElement {
  return (
    <p className="brand">
      <img src={logo} alt="" width={32} height={32} />
      Tendnest
    </p>
  );
}
