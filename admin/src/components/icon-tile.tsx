import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import classes from './components.module.css';

export function IconTile({ icon: Icon }: { icon: IconType }): ReactNode {
  return (
    <span className={classes.iconTile}>
      <Icon size={20} aria-hidden />
    </span>
  );
}
