import type { NetworkStatus } from '../../src/services';

export class FakeNetworkStatus implements NetworkStatus {
  private isConnected = true;
  private listeners = new Set<() => void>();

  isOnline = () => this.isConnected;

  subscribe = listener => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setOnline(isOnline) {
    this.isConnected = isOnline;
    this.listeners.forEach(listener => listener());
  }
}
