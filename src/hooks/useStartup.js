import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectAuth } from '../store/auth/authSlice';
import { restoreSignIn } from '../store/auth/authThunks';

const FONTS = { Barlow_400Regular, Barlow_600SemiBold, Barlow_700Bold, BarlowCondensed_700Bold };

/** Loads the fonts and the stored sign-in behind the splash screen. Returns whether both are done. */
const useStartup = () => {
  const dispatch = useDispatch();
  const { status } = useSelector(selectAuth);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = (areFontsLoaded || fontError !== null) && status !== 'starting';

  useEffect(() => {
    dispatch(restoreSignIn());
  }, [dispatch]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
};

export default useStartup;
