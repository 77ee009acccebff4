import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Card, type CardVariant} from '../Card';
import {Divider} from '../Divider';
import {Section} from '../Section';
import {styles} from './styles';

interface ListGroupProps {
  title?: string;
  variant?: CardVariant;
  /** A divider separates direct children, so rows must not be wrapped in a fragment. */
  children: ReactNode;
}

export function ListGroup({
  title,
  variant,
  children,
}: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Section title={title}>
      <Card variant={variant} style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
