import {
  AppstoreOutlined,
  BookOutlined,
  CalculatorOutlined,
  CreditCardOutlined,
  CustomerServiceOutlined,
  FlagOutlined,
  ImportOutlined,
  LogoutOutlined,
  MessageOutlined,
  PlaySquareOutlined,
  SoundOutlined,
  TableOutlined,
  TeamOutlined,
} from '@ant-design/icons';
import { Link, useLocation } from '@tanstack/react-router';
import { Badge, Button, Flex, Layout, Menu } from 'antd';
import type { ReactElement } from 'react';

import { api, getData } from '@admin/api/client';
import { Brand } from '@admin/components/Brand';
import { useAction } from '@admin/components/useAction';
import { useReportedCards } from '@admin/features/reports/queries';

const SECTIONS = [
  {
    label: 'Çalışma',
    pages: [
      { path: '/cards', label: 'Kartlar', icon: <CreditCardOutlined /> },
      { path: '/reports', label: 'Hata bildirimleri', icon: <FlagOutlined /> },
      { path: '/decks', label: 'Desteler', icon: <AppstoreOutlined /> },
      { path: '/subjects', label: 'Dersler', icon: <BookOutlined /> },
      { path: '/quotes', label: 'Günün sözleri', icon: <MessageOutlined /> },
    ],
  },
  {
    label: 'Ses ve video',
    pages: [
      { path: '/songs', label: 'Şarkılar', icon: <SoundOutlined /> },
      { path: '/clips', label: 'Klipler', icon: <PlaySquareOutlined /> },
      { path: '/focus-tracks', label: 'Odak müzikleri', icon: <CustomerServiceOutlined /> },
    ],
  },
  {
    label: 'Puan',
    pages: [
      { path: '/coefficients', label: 'Katsayılar', icon: <CalculatorOutlined /> },
      { path: '/placements', label: 'Taban puanlar', icon: <TableOutlined /> },
    ],
  },
  {
    label: 'Araçlar',
    pages: [
      { path: '/import', label: 'Dosyadan aktar', icon: <ImportOutlined /> },
      { path: '/editors', label: 'Editörler', icon: <TeamOutlined /> },
    ],
  },
] as const;

export function Sidebar({ editorName }: { editorName: string }): ReactElement {
  const { pathname } = useLocation();
  const reportedCardCount = useReportedCards({ pageSize: 1 }).data?.totalCount;
  const signOut = useAction(async () => {
    await getData(api.DELETE('/api/session'));
    // Loading the page again drops everything that was fetched.
    location.reload();
    return 'Çıkış yaptınız.';
  });
  const items = SECTIONS.map((section) => ({
    type: 'group' as const,
    label: section.label,
    children: section.pages.map(({ path, label, icon }) => ({
      key: path,
      icon: <span aria-hidden>{icon}</span>,
      label: (
        <Link to={path}>
          {label} {path === '/reports' && <Badge count={reportedCardCount} size="small" />}
        </Link>
      ),
    })),
  }));

  return (
    <Layout.Sider className="sidebar" width={256} breakpoint="lg" collapsedWidth={0}>
      <div className="sidebar-content">
        <Brand size={40} />
        <nav>
          <Menu theme="dark" items={items} selectedKeys={[pathname]} />
        </nav>
        <Flex className="sidebar-footer" justify="space-between" align="center" gap={8}>
          <strong className="user-text">{editorName}</strong>
          <Button
            ghost
            size="small"
            icon={<LogoutOutlined aria-hidden />}
            onClick={() => signOut.mutate()}
          >
            Çıkış
          </Button>
        </Flex>
      </div>
    </Layout.Sider>
  );
}
