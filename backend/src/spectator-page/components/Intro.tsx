/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {VNode} from 'preact';
import {getAssetPath} from '../paths';

interface IntroProps {
  illustration: 'court' | 'net';
  title: string;
  description: string;
}

export function Intro({illustration, title, description}: IntroProps): VNode {
  return (
    <div class="intro">
      <div class="intro__illustration">
        <img
          src={getAssetPath(`${illustration}.svg`)}
          alt=""
          width={308}
          height={186}
        />
        {illustration === 'court' && (
          <img class="intro__logo" src={getAssetPath('logo.svg')} alt="" />
        )}
      </div>
      <h1 class="intro__title">{title}</h1>
      <p class="intro__description">{description}</p>
    </div>
  );
}
