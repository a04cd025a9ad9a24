import { router } from 'expo-router';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { useToast } from '@/components/ui/toast';

import { CONNECTION_HELP } from './connectionHelp';
import { useIsTvConnected } from './hooks';

const DISCONNECTED_MESSAGE = `No TV connected. ${CONNECTION_HELP}`;

export function TvButton(): ReactElement {
  const showToast = useToast();
  if (useIsTvConnected()) {
    return <IconButton label="TV dashboard" icon={Tv} color="accentText" onPress={() => router.navigate('/tv')} />;
  }
  return (
    <View>
      <IconButton disabled label={`TV dashboard. ${DISCONNECTED_MESSAGE}`} icon={Tv} />
      {/* A disabled button receives no press. This overlay shows what a screen reader gets from the label. */}
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        className="absolute inset-0"
        onPress={() => showToast(DISCONNECTED_MESSAGE)}
      />
    </View>
  );
}
