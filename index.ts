import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement, type ReactNode, useEffect } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/device/createDeviceServices';
import { useDeviceFonts } from '@/device/useDeviceFonts';

void SplashScreen.preventAutoHideAsync();

// Android can mount the root again in the same process, so the services live outside it.
const services = createDeviceServices();

function Root(): ReactNode {
  const areFontsReady = useDeviceFonts();
  useEffect(() => {
    if (areFontsReady) SplashScreen.hide();
  }, [areFontsReady]);
  return areFontsReady ? createElement(App, { services }) : null;
}

registerRootComponent(Root);
