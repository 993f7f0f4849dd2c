import type { ReactElement } from 'react';
import { Card } from '@/src/components/common/Card';
import { Row } from '@/src/components/common/Row';
import { Screen } from '@/src/components/common/Screen';
import { ABOUT_SECTIONS } from './aboutText';
import { VersionFooter } from './VersionFooter';

export function AboutScreen(): ReactElement {
  return (
    <Screen title="About">
      {ABOUT_SECTIONS.map(({ title, facts }) => (
        <Card key={title} title={title}>
          {facts.map((fact) => (
            <Row key={fact.title} {...fact} />
          ))}
        </Card>
      ))}
      <VersionFooter />
    </Screen>
  );
}
