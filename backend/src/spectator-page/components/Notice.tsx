/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {VNode} from 'preact';
import {Icon, type IconName} from './Icon';

interface NoticeProps {
  tone: 'neutral' | 'warning' | 'error';
  icon: IconName;
  title: string;
  description: string;
}

export function Notice({tone, icon, title, description}: NoticeProps): VNode {
  return (
    <div class={`notice notice--${tone}`} role="alert">
      <Icon name={icon} />
      <div>
        <p class="notice__title">{title}</p>
        <p class="notice__description">{description}</p>
      </div>
    </div>
  );
}
