import './api/zod-config';
import 'expo-router/entry';
