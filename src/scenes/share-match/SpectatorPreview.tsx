import {
  createScoreboard,
  getRecordLiveState,
  type MatchRecord,
} from '@wristpoint/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Card} from '../../components/Card';
import {ScoreStatusTag} from '../../components/ScoreStatusTag';
import {SetTable} from '../../components/SetTable';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {selectUserName} from '../../features/settings/settingsSlice';
import {useAppSelector} from '../../features/store/hooks';
import {formatSharedSideNames} from '../../i18n/sideNames';
import {useTranslator} from '../../i18n/TranslatorContext';
import {hasFirstPersonName} from './hasFirstPersonName';
import {styles} from './styles';
import {UserNameOffer} from './UserNameOffer';

interface SpectatorPreviewProps {
  match: MatchRecord;
  /** The latest score has not reached the backend. */
  isStale: boolean;
}

export function SpectatorPreview({
  match,
  isStale,
}: SpectatorPreviewProps): ReactElement {
  const translator = useTranslator();
  const userName = useAppSelector(selectUserName);
  const {status, winner, setColumns, points} = createScoreboard(
    getRecordLiveState(match),
  );

  return (
    <Card style={styles.previewCard}>
      <View style={styles.previewScore}>
        <View style={styles.cardHeader}>
          <Text preset="caption" color="textSecondary">
            {translator.translate('sharing.preview')}
          </Text>
          {isStale ? (
            <Tag
              tone="gold"
              label={translator.translate('sharing.retrying.tag')}
            />
          ) : (
            <ScoreStatusTag status={status} />
          )}
        </View>
        <SetTable
          size="card"
          names={formatSharedSideNames(match, userName, translator)}
          columns={setColumns}
          winner={winner}
          points={status === 'in_progress' ? points : undefined}
        />
      </View>
      {userName === '' && hasFirstPersonName(match, translator) && (
        <UserNameOffer />
      )}
    </Card>
  );
}
