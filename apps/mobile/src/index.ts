import 'expo-router/entry';
import { defineBackgroundSync } from '@/features/session/background-sync';

defineBackgroundSync();
