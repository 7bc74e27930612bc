import { createRootRoute, createRoute, createRouter, redirect } from '@tanstack/react-router';

import { CrashPage, NotFoundPage } from './components/ErrorPages';
import { ForgotPasswordPage, SetPasswordPage } from './features/access/PasswordPages';
import { CardsPage } from './features/cards/CardsPage';
import { DecksPage } from './features/decks/DecksPage';
import { SubjectsPage } from './features/decks/SubjectsPage';
import { EditorsPage } from './features/editors/EditorsPage';
import { ImportPage } from './features/imports/ImportPage';
import { ClipsPage } from './features/media/ClipsPage';
import { FocusTracksPage } from './features/media/FocusTracksPage';
import { SongsPage } from './features/media/SongsPage';
import { QuotesPage } from './features/quotes/QuotesPage';
import { ReportsPage } from './features/reports/ReportsPage';
import { CoefficientsPage } from './features/scores/CoefficientsPage';
import { PlacementsPage } from './features/scores/PlacementsPage';
import { Shell } from './features/shell/Shell';

const root = createRootRoute();
const shell = createRoute({ getParentRoute: () => root, id: 'shell', component: Shell });
const inRoot = { getParentRoute: () => root };
const inShell = { getParentRoute: () => shell };

const routeTree = root.addChildren([
  createRoute({ ...inRoot, path: '/', beforeLoad: () => redirect({ to: '/cards' }) }),
  createRoute({ ...inRoot, path: '/forgot-password', component: ForgotPasswordPage }),
  createRoute({ ...inRoot, path: '/set-password', component: SetPasswordPage }),
  shell.addChildren([
    createRoute({
      ...inShell,
      path: '/cards',
      component: CardsPage,
      validateSearch: ({ deckId }): { deckId?: string } =>
        deckId ? { deckId: String(deckId) } : {},
    }),
    createRoute({ ...inShell, path: '/decks', component: DecksPage }),
    createRoute({ ...inShell, path: '/subjects', component: SubjectsPage }),
    createRoute({ ...inShell, path: '/quotes', component: QuotesPage }),
    createRoute({ ...inShell, path: '/songs', component: SongsPage }),
    createRoute({ ...inShell, path: '/clips', component: ClipsPage }),
    createRoute({ ...inShell, path: '/focus-tracks', component: FocusTracksPage }),
    createRoute({ ...inShell, path: '/coefficients', component: CoefficientsPage }),
    createRoute({ ...inShell, path: '/placements', component: PlacementsPage }),
    createRoute({ ...inShell, path: '/reports', component: ReportsPage }),
    createRoute({ ...inShell, path: '/import', component: ImportPage }),
    createRoute({ ...inShell, path: '/editors', component: EditorsPage }),
  ]),
]);

export const router = createRouter({
  routeTree,
  basepath: '/admin',
  defaultErrorComponent: CrashPage,
  defaultNotFoundComponent: NotFoundPage,
});

declare module '@tanstack/react-router' {
  interface Register {
    router: typeof router;
  }
}
