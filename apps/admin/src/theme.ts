import type { ThemeConfig } from 'antd';

const GREEN = '#2F7300';
const GREEN_TINT = '#E6F8D4';
const SIDEBAR = '#121C21';
const SECONDARY_TEXT = '#5C5C6B';

export const theme: ThemeConfig = {
  token: {
    colorPrimary: GREEN,
    colorPrimaryBg: GREEN_TINT,
    colorPrimaryBgHover: GREEN_TINT,
    colorLink: GREEN,
    colorSuccess: GREEN,
    colorSuccessBg: GREEN_TINT,
    colorSuccessBorder: '#B5E08A',
    colorInfo: '#086FA3',
    colorInfoBg: '#DDF4FF',
    colorWarning: '#A84D00',
    colorWarningBg: '#FFF0DC',
    colorError: '#C2291D',
    colorErrorBg: '#FFE6E4',
    colorText: '#1E1E28',
    colorTextSecondary: SECONDARY_TEXT,
    colorTextDescription: SECONDARY_TEXT,
    colorTextPlaceholder: '#6E6E7C',
    colorBgLayout: '#F7F7FA',
    colorBorderSecondary: '#E0E0E5',
    fontFamily: '"Nunito Variable", sans-serif',
    fontSize: 15,
    fontWeightStrong: 800,
    borderRadius: 10,
    controlHeight: 38,
  },
  components: {
    Button: { fontWeight: 700, primaryShadow: 'none', defaultShadow: 'none', dangerShadow: 'none' },
    Checkbox: { borderRadiusSM: 4 },
    Form: { itemMarginBottom: 16, verticalLabelPadding: '0 0 4px' },
    Layout: { siderBg: SIDEBAR },
    Menu: {
      darkItemBg: SIDEBAR,
      darkItemColor: '#F1F7FB',
      darkGroupTitleColor: '#A5B6BF',
      darkItemSelectedBg: '#58CC02',
      darkItemSelectedColor: '#10240A',
      itemHeight: 36,
      itemMarginInline: 12,
      itemMarginBlock: 2,
      groupTitleFontSize: 13,
    },
    Segmented: { trackBg: '#E8E8EE', itemColor: SECONDARY_TEXT },
    Table: { headerBg: '#FFFFFF', headerColor: SECONDARY_TEXT, cellPaddingBlock: 10 },
  },
};
