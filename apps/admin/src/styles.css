/* Colours are the variables that Ant Design derives from theme.ts. */
body {
  margin: 0;
  font-weight: 500;
}
h1,
h2,
h3,
p {
  margin: 0;
}
label {
  font-weight: 700;
}
audio {
  width: 100%;
}

.shell {
  min-height: 100vh;
}
.sidebar {
  position: sticky;
  top: 0;
  z-index: 10;
  height: 100vh;
}
.sidebar-content {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: hidden auto;
  color: var(--ant-color-white);
}
.sidebar-content nav {
  flex: 1;
  font-weight: 700;
}
.sidebar-content .brand,
.sidebar-footer {
  padding: 16px 24px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 22px;
  font-weight: 800;
}
.brand small {
  font-size: 13px;
  font-weight: 600;
}
.page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  box-sizing: border-box;
  width: 100%;
  max-width: 1400px;
  margin: 0 auto;
  padding: 28px 32px;
}
.page h1 {
  font-size: 28px;
  font-weight: 800;
}

.panel {
  overflow: hidden;
  border: 2px solid var(--ant-color-border-secondary);
  border-bottom-width: 4px;
  border-radius: 16px;
  background: var(--ant-color-bg-container);
}
.panel-padded {
  padding: 20px;
}
.panel .ant-pagination {
  padding-inline: 16px;
}
.secondary {
  color: var(--ant-color-text-secondary);
}
.small {
  font-size: 13px;
}
.nowrap {
  white-space: nowrap;
}
.user-text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.filter {
  width: 200px;
}
.filter-wide {
  width: 290px;
}
.full-width.full-width {
  width: 100%;
}
.emoji {
  flex: none;
  vertical-align: middle;
}

.access-page {
  display: grid;
  place-content: center;
  gap: 20px;
  min-height: 100vh;
  background: var(--ant-color-bg-layout);
}
.access-page .brand {
  justify-content: center;
}
.access-page .panel {
  display: grid;
  gap: 16px;
  width: min(360px, 80vw);
  padding: 28px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  gap: 0 28px;
}
.field-row {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 0 12px;
  min-width: 0;
}
.field-row > * {
  flex: 1 1 110px;
  min-width: 0;
}
.field-row > .field-list {
  flex-basis: 100%;
}
.field-list {
  min-width: 0;
  margin: 0 0 16px;
  padding: 0;
  border: 0;
}
.field-list legend.field-legend {
  margin: 0 0 4px;
  border: 0;
  color: inherit;
  font-size: inherit;
  font-weight: 700;
}
.list-entry {
  display: flex;
  align-items: flex-start;
  gap: 4px;
}
.list-entry .ant-form-item,
.list-entry .field-list {
  margin-bottom: 8px;
}
.list-entry-framed {
  margin-bottom: 8px;
  padding: 8px 4px 0 12px;
  border-radius: 12px;
  background: var(--ant-color-bg-layout);
}
.list-entry-framed label,
.list-entry-framed legend.field-legend {
  font-size: 13px !important;
}
.field-error {
  color: var(--ant-color-error);
}
.form-alert {
  margin-bottom: 16px;
}
.record-fields {
  max-height: calc(100vh - 210px);
  margin: 12px -24px 16px;
  padding: 16px 24px;
  border-block: 1px solid var(--ant-color-border-secondary);
  overflow-y: auto;
}
.media-preview {
  max-width: 100%;
  max-height: 220px;
  border-radius: 12px;
  object-fit: contain;
}
video.media-preview {
  width: 100%;
  background: var(--ant-color-text);
}
.thumbnail {
  width: 36px;
  height: 56px;
  border-radius: 6px;
  object-fit: cover;
}
.panel .sample-score {
  padding: 0;
  font-size: 32px;
  font-weight: 800;
  color: var(--ant-color-primary);
}

.lyric-lines {
  max-height: min(400px, 45vh);
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
.lyric-line {
  display: grid;
  grid-template-columns: 110px 1fr;
  align-items: center;
  gap: 0 10px;
  padding: 3px 6px;
  border: 2px solid transparent;
  border-radius: 12px;
}
.lyric-line .field-error {
  grid-column: 1 / -1;
}
.lyric-line-playing {
  background: var(--ant-color-primary-bg);
  font-weight: 800;
}
.lyric-line-next {
  border-color: var(--ant-color-primary);
}
.report-list {
  display: grid;
  align-content: start;
  gap: 10px;
  max-height: 260px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

@media (max-width: 991px) {
  .page {
    padding: 20px 16px 20px 52px;
  }
}
.optional {
  font-weight: 500;
}
.grow {
  flex: 1;
}
.lyric-timing {
  margin-top: 10px;
}
.field-row-tight > * {
  flex-basis: 50px;
}
.access-page h1 {
  font-size: 22px;
}
.panel h2 {
  font-size: 18px;
}
.icon-options .ant-select-dropdown-list-holder-inner,
.icon-options .rc-virtual-list-holder-inner {
  flex-flow: row wrap !important;
}
