import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { StateCard } from './StateCard';

interface ErrorBoundaryProps {
  children: ReactNode;
  onError: (error: unknown) => void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-background p-4">
        <StateCard
          icon={TriangleAlert}
          color="danger"
          title="Something went wrong"
          message="Dayleaf couldn't show this screen. Your saved entries are safe."
          action={{ label: 'Start again', onPress: () => this.setState({ hasError: false }) }}
        />
      </View>
    );
  }
}
