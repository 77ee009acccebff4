import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Card} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {useTranslator} from '../../i18n/TranslatorContext';
import {styles} from './styles';

interface ActionCardProps {
  icon: IconName;
  title: string;
  description: string;
  /** Shows the Premium tag. */
  isLocked?: boolean;
  children: ReactNode;
}

export function ActionCard({
  icon,
  title,
  description,
  isLocked,
  children,
}: ActionCardProps): ReactElement {
  const {translate} = useTranslator();

  return (
    <Card>
      <View style={styles.cardHeader}>
        <IconTile icon={icon} />
        <Text role="heading" preset="title" style={styles.cardTitle}>
          {title}
        </Text>
        {isLocked && <Tag tone="gold" label={translate('common.premium')} />}
      </View>
      <Text color="textSecondary">{description}</Text>
      {children}
    </Card>
  );
}
