import 'expo-router/testing-library';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

configure({ asyncUtilTimeout: 10_000 });

// Answers from a real server arrive between a test's steps, where no act() can wrap them.
const printError = console.error;
console.error = (...parts) => String(parts[0]).includes('not wrapped in act') || printError(...parts);

afterEach(async () => {
  // Loaded late, so that a test's own jest.mock calls reach the app's modules.
  await require('./app').killApp();
  require('./network').network.reset();
  await AsyncStorage.clear();
  SecureStore.keychain.clear();
});
