import type { PropsWithChildren } from 'react';
import { Column, Row, Text } from '../UI';
import { Initial } from './Initial';

interface Props {
  name: string;
  details: (string | null)[];
}

/** Children go at the right. */
export function Person({ name, details, children }: PropsWithChildren<Props>) {
  return (
    <Row>
      <Initial name={name} />
      <Column gap="none" grow>
        <Text variant="cardTitle" numberOfLines={2}>
          {name}
        </Text>
        {details.filter(Boolean).map((detail, line) => (
          <Text key={line} variant="detail" color="secondary" numberOfLines={1}>
            {detail}
          </Text>
        ))}
      </Column>
      {children}
    </Row>
  );
}
