import { Link, Outlet } from '@tanstack/react-router';
import { Layout, Modal, Spin } from 'antd';
import type { ReactElement } from 'react';

import { hasStatus } from '@admin/api/client';
import { QueryError } from '@admin/components/Message';
import { AccessPage } from '@admin/features/access/AccessPage';
import { useSession } from '@admin/features/access/session';
import { SignInForm } from '@admin/features/access/SignInForm';

import { Sidebar } from './Sidebar';

const ABOVE_OTHER_MODALS = 1500;

export function Shell(): ReactElement {
  const session = useSession();
  const editor = session.data;
  if (!session.isFetched) return <Spin fullscreen delay={300} />;
  if (!editor) {
    return (
      <AccessPage title="Editör girişi">
        {!hasStatus(session.error, 401) && <QueryError query={session} />}
        <SignInForm />
        <Link to="/forgot-password">Parolamı unuttum</Link>
      </AccessPage>
    );
  }
  return (
    <Layout hasSider className="shell">
      <Sidebar editorName={editor.name} />
      <Layout>
        <Outlet />
      </Layout>
      {/* The page stays mounted, so that an open form keeps what was typed. */}
      {hasStatus(session.error, 401) && (
        <Modal
          open
          title="Oturumunuz kapandı"
          closable={false}
          footer={null}
          width={400}
          zIndex={ABOVE_OTHER_MODALS}
        >
          <p className="secondary form-alert">Yeniden giriş yapın. Yazdıklarınız kaybolmadı.</p>
          <SignInForm email={editor.email} />
        </Modal>
      )}
    </Layout>
  );
}
