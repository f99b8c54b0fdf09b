import { createBrowserRouter, redirectDocument, type DataRouter } from 'react-router';
import { signOut } from './api/session';
import { CoveragePage } from './pages/coverage/coverage-page';
import { EditPage, resolveItemId } from './pages/edit/edit-page';
import { ImportPage } from './pages/import/import-page';
import { ListPage } from './pages/list/list-page';
import { OverviewPage } from './pages/overview/overview-page';
import { CrashPage, NotFoundPage } from './pages/shell/error-pages';
import { Shell } from './pages/shell/shell';
import { SECTIONS } from './sections';

/** Signing out is a navigation, so that a changed form asks first. Reloading drops all cached content. */
async function signOutAndReload(): Promise<Response> {
  await signOut();
  return redirectDocument('/');
}

export function createRouter(): DataRouter {
  const sectionRoutes = Object.values(SECTIONS).flatMap((section) => [
    { path: section.path, element: <ListPage key={section.path} section={section} /> },

    {
      path: `${section.path}/:id`,
      loader: resolveItemId,
      element: <EditPage key={section.path} section={section} />,
    },
  ]);
  const pageRoutes = [
    { index: true, element: <OverviewPage /> },
    { path: '/coverage', element: <CoveragePage /> },
    { path: '/products/import', element: <ImportPage /> },
    { path: '/sign-out', loader: signOutAndReload, element: null },
    ...sectionRoutes,
    { path: '*', element: <NotFoundPage /> },
  ];
  return createBrowserRouter(
    [
      {
        element: <Shell />,
        children: [{ errorElement: <CrashPage />, hydrateFallbackElement: <></>, children: pageRoutes }],
      },
    ],
    { basename: '/admin' },
  );
}
