import type {Scoreboard, SideNames} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {formatSideName} from '../../i18n/sideNames';
import {useTranslator} from '../../i18n/TranslatorContext';
import {Tag} from '../Tag';

interface KeyPointTagProps {
  names: SideNames;
  scoreboard: Scoreboard;
}

/** Shows the key point, else the side with the advantage, else nothing. */
export function KeyPointTag({
  names,
  scoreboard,
}: KeyPointTagProps): ReactElement | null {
  const translator = useTranslator();
  const {keyPoint, advantageSide} = scoreboard;

  if (keyPoint !== null) {
    return (
      <Tag
        tone="gold"
        label={translator.translate(`score.keyPoints.${keyPoint}`)}
      />
    );
  }
  if (advantageSide === null) {
    return null;
  }
  const name = formatSideName(names, advantageSide, translator);
  return (
    <Tag
      tone="neutral"
      label={translator.translate('score.advantage', {name})}
    />
  );
}
