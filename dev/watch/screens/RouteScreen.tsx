import type {ReactElement} from 'react';

import type {ScoreInput} from '../input/useScoreInput';
import type {ScreenProps} from '../useWatchViewModel';
import {
  ConfirmDiscardScreen,
  EndMatchScreen,
  RetiredSideScreen,
} from './EndingScreens';
import {FormatPickerScreen} from './FormatPickerScreen';
import {ConfirmReplaceScreen, HomeScreen} from './HomeScreens';
import {MenuScreen} from './MenuScreen';
import {NamePickerScreen} from './NamePickerScreen';
import {ResultScreen} from './ResultScreen';
import {ScoreboardScreen} from './ScoreboardScreen';
import {SetupScreen} from './SetupScreen';

interface RouteScreenProps extends ScreenProps {
  input: ScoreInput;
}

/** Shows the home screen when the match that the route needs no longer exists. */
export function RouteScreen(props: RouteScreenProps): ReactElement {
  return renderRoute(props) ?? <HomeScreen watch={props.watch} />;
}

function renderRoute({watch, input}: RouteScreenProps): ReactElement | null {
  const {route, runningMatch: match, lastResult} = watch;

  switch (route) {
    case 'home':
      return <HomeScreen watch={watch} />;
    case 'confirmReplace':
      return match && <ConfirmReplaceScreen watch={watch} match={match} />;
    case 'setup':
      return <SetupScreen watch={watch} />;
    case 'sideAName':
      return <NamePickerScreen watch={watch} side="A" />;
    case 'sideBName':
      return <NamePickerScreen watch={watch} side="B" />;
    case 'bestOf':
    case 'setType':
    case 'finalSet':
    case 'deuceMode':
      return <FormatPickerScreen watch={watch} field={route} />;
    case 'scoreboard':
      return (
        match && <ScoreboardScreen watch={watch} match={match} input={input} />
      );
    case 'menu':
      return match && <MenuScreen watch={watch} match={match} />;
    case 'endMatch':
      return match && <EndMatchScreen watch={watch} match={match} />;
    case 'retiredSide':
      return match && <RetiredSideScreen watch={watch} match={match} />;
    case 'confirmDiscard':
      return <ConfirmDiscardScreen watch={watch} />;
    case 'result':
      return lastResult && <ResultScreen watch={watch} match={lastResult} />;
  }
}
