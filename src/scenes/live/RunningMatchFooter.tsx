import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {ActionSheet} from '../../components/ActionSheet';
import {Button, type ButtonAction} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {IconButton} from '../../components/IconButton';
import {useTranslator} from '../../i18n/TranslatorContext';
import {EndWatchMatchButton} from './EndWatchMatchButton';
import {styles} from './styles';
import type {RunningViewModel} from './useLiveViewModel';
import {useOtherMatchActions} from './useOtherMatchActions';
import {useRunningMatchActions} from './useRunningMatchActions';

export function RunningMatchFooter({
  match,
  concurrentMatch,
  isStale,
}: RunningViewModel): ReactElement {
  const {translate} = useTranslator();
  const {bigScoreAction, spokenScoreAction, shareMatchAction} =
    useRunningMatchActions(match);
  const {newMatchAction, resumeScoringAction, followMatchAction} =
    useOtherMatchActions();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const isPhoneMatch = match.source === 'phone';

  function listMenuActions(): ButtonAction[] {
    if (isPhoneMatch) {
      return [shareMatchAction, followMatchAction];
    }
    return [
      concurrentMatch ? resumeScoringAction : newMatchAction,
      followMatchAction,
    ];
  }

  return (
    <>
      {isStale ? (
        <EndWatchMatchButton match={match} />
      ) : (
        <ButtonRow>
          <Button variant="secondary" {...bigScoreAction} />
          <Button variant="secondary" {...spokenScoreAction} />
        </ButtonRow>
      )}
      <View style={styles.primaryRow}>
        <Button
          {...(isPhoneMatch ? resumeScoringAction : shareMatchAction)}
          style={styles.primaryButton}
        />
        <IconButton
          icon="dots-horizontal"
          label={translate('live.more')}
          onPress={() => setIsMenuVisible(true)}
          style={styles.menuButton}
        />
      </View>
      <ActionSheet
        isVisible={isMenuVisible}
        title={translate('live.more')}
        actions={listMenuActions()}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
