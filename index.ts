import '@expo/metro-runtime';
import '@/services/clock/boundaryTask';
import { startCrashlytics } from '@/services/device/crashlytics';
import { phoneServices } from '@/services/device/phone';
import { startApp } from '@/services/startApp';
import { configuredApiUrl } from '@/utils/config';

startApp({ crashReports: startCrashlytics(), apiUrl: configuredApiUrl(), ...phoneServices() });
