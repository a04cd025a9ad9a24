import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Heading, Text } from '@/components/ui/text';

interface SectionCardProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

export function SectionCard({ title, caption, children }: SectionCardProps): ReactElement {
  return (
    <Card>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Heading variant="strong" className="shrink">
          {title}
        </Heading>
        {caption !== undefined && <Text variant="muted">{caption}</Text>}
      </View>
      {children}
    </Card>
  );
}
