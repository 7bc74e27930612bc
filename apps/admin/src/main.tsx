import '@fontsource-variable/nunito';
import 'dayjs/locale/tr';
import './styles.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { RouterProvider } from '@tanstack/react-router';
import { App, ConfigProvider } from 'antd';
import turkishLocale from 'antd/es/locale/tr_TR';
import dayjs from 'dayjs';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { queryClient } from './api/queryClient';
import { router } from './router';
import { theme } from './theme';

dayjs.locale('tr');

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <ConfigProvider locale={turkishLocale} theme={theme}>
      <App>
        <QueryClientProvider client={queryClient}>
          <RouterProvider router={router} />
        </QueryClientProvider>
      </App>
    </ConfigProvider>
  </StrictMode>,
);
