import '@expo/metro-runtime';
import '@/services/clock/boundaryTask';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { phoneServices } from '@/services/device/phone';
import { startApp } from '@/services/startApp';
import { browserServices } from './device/browserServices';
import { DevControl } from './device/DevControl';
import { devApiUrl, followDevServer, movedClock } from './device/devServer';

const services = Platform.OS === 'web' ? browserServices() : phoneServices();

startApp({ ...services, apiUrl: devApiUrl(), clock: movedClock }, createElement(DevControl));
followDevServer();
