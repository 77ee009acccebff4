import type {ReactElement} from 'react';

import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useTranslator} from '../../i18n/TranslatorContext';
import {useWidgetGuideViewModel} from './useWidgetGuideViewModel';
import {WidgetPreview} from './WidgetPreview';

const STEP_NAMES = ['hold', 'find', 'drag'] as const;

export function WidgetGuideScene(): ReactElement {
  const {translate} = useTranslator();
  const {rows, hasLoadFailed, pinAction, reloadRows, goBack} =
    useWidgetGuideViewModel();

  return (
    <Screen
      title={translate('widget.guide.title')}
      onBack={goBack}
      footer={
        <Button
          icon="plus"
          label={translate('widget.guide.add')}
          isBusy={pinAction.isBusy}
          onPress={pinAction.runAction}
        />
      }>
      {hasLoadFailed ? (
        <Banner
          tone="error"
          title={translate('widget.guide.previewFailed')}
          action={{label: translate('common.retry'), onPress: reloadRows}}
        />
      ) : (
        <WidgetPreview rows={rows} />
      )}
      <Text preset="label" color="textSecondary" align="center">
        {translate('widget.guide.note')}
      </Text>
      <ListGroup title={translate('widget.guide.stepsTitle')}>
        {STEP_NAMES.map((stepName, stepIndex) => (
          <ListRow
            key={stepName}
            icon={<IconTile icon={stepIndex + 1} />}
            label={translate(`widget.guide.steps.${stepName}.title`)}
            description={translate(
              `widget.guide.steps.${stepName}.description`,
            )}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
