import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { SizedText } from '@/components/tiles/SizedText';

import type { TvScaleProps } from './TvFrame';

/** The TV shares the phone's process, which an uncaught render error would end. */
export class TvErrorBoundary extends Component<TvScaleProps & { children: ReactNode }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <View className="flex-1 justify-center">
        <SizedText fontSize={36 * this.props.scale} className="text-center">
          {'Couldn’t show the dashboard. Nothing is lost.\nReconnect the TV to try again.'}
        </SizedText>
      </View>
    );
  }
}
