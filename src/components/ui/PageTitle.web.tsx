import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { PageTitleComponent } from './PageTitle.types';

const APP_NAME = 'Heartwood';

export const PageTitle: PageTitleComponent = ({ title }) => {
  useFocusEffect(
    useCallback(() => {
      document.title = title === APP_NAME ? title : `${title} · ${APP_NAME}`;
    }, [title]),
  );
  return null;
};
