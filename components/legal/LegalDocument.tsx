import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BackButton } from '@/components/shell/Header';
import { Screen } from '@/components/shell/Screen';
import { Heading, Text } from '@/components/ui/text';

interface LegalDocumentProps {
  title: string;
  sections: readonly { heading: string; body: string }[];
}

export function LegalDocument({ title, sections }: LegalDocumentProps): ReactElement {
  return (
    <Screen title={title} leading={<BackButton />}>
      {sections.map(({ heading, body }) => (
        <View key={heading} className="gap-1 pb-2">
          <Heading>{heading}</Heading>
          <Text selectable>{body}</Text>
        </View>
      ))}
    </Screen>
  );
}
