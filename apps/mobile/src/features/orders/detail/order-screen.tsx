import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { OrderLoader } from './order-loader';

export function OrderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OrderLoader key={id} orderId={id} isPane={false} />;
}
