/* Sign-in, the project list and the panel beside a document. */
.sign-in {
  display: grid;
  grid-template-columns: 1.2fr 1fr;
  min-height: 100vh;
  background: var(--surface);
}
.sign-in-picture {
  display: flex;
  flex-direction: column;
  gap: 32px;
  justify-content: space-between;
  padding: 40px 48px;
  background: var(--navigation);
}
.sign-in-drawing {
  width: 100%;
  max-height: 58vh;
}
.sign-in-caption {
  color: #fff;
  font-size: 28px;
  font-weight: 600;
  line-height: 1.3;
}
.sign-in form {
  display: grid;
  gap: 16px;
  place-self: center;
  width: min(440px, 100%);
  padding: 32px;
}
.sign-in label {
  display: grid;
  gap: 4px;
  font-size: 14px;
  font-weight: 500;
}
.sign-in input {
  font-size: 15px;
  font-weight: 400;
}
.sign-in .button {
  margin-top: 8px;
}
.content {
  max-width: 1120px;
  margin: auto;
  padding: 40px 24px;
}
.content-header {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 24px;
}
.search {
  position: relative;
  display: flex;
  flex: 0 1 440px;
  gap: 8px;
}
.search .icon {
  position: absolute;
  top: 14px;
  left: 14px;
  color: var(--text-secondary);
}
.search input {
  padding-left: 44px;
}
.project-list {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  padding: 0;
  list-style: none;
}
.project-list a {
  display: flex;
  gap: 20px;
  align-items: center;
  padding: 12px 20px 12px 12px;
  border: 1px solid var(--divider);
  border-radius: var(--radius);
  background: var(--surface);
}
.project-list a:hover {
  border-color: var(--border);
  box-shadow: 0 2px 10px #15202b14;
}
.project-picture {
  display: grid;
  flex: none;
  place-items: center;
  width: 120px;
  height: 84px;
  overflow: hidden;
  border-radius: 8px;
  background: var(--background);
  color: var(--text-secondary);
}
.project-picture img {
  width: inherit;
  height: inherit;
  object-fit: cover;
}
.project-picture .icon {
  width: 28px;
  height: 28px;
}
.project-name {
  flex: 1;
  min-width: 0;
}
.project-name > * {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.project-name strong {
  font-size: 18px;
}
.project-date {
  width: 160px;
}
.project-list .badge {
  min-width: 80px;
  text-align: center;
}
.project-total {
  min-width: 110px;
  text-align: right;
  white-space: nowrap;
}
.pagination {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: end;
  margin-top: 20px;
}
.empty-state {
  display: grid;
  gap: 12px;
  justify-items: center;
  max-width: 480px;
  margin: 96px auto;
  text-align: center;
}
.empty-state-icon {
  padding: 22px;
  border-radius: 50%;
  background: #f8e6df;
  color: var(--primary);
  line-height: 0;
}
.empty-state-icon .icon {
  width: 32px;
  height: 32px;
}
.workspace {
  display: grid;
  grid-template-columns: 340px minmax(0, 1fr);
  align-items: start;
}
.panel {
  position: sticky;
  top: var(--top-bar-height);
  display: flex;
  flex-direction: column;
  gap: 16px;
  height: calc(100vh - var(--top-bar-height));
  padding: 12px 20px 20px;
  overflow-y: auto;
  border-right: 1px solid var(--divider);
  background: var(--surface);
}
.panel h3 {
  margin-top: 12px;
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 500;
}
.back-link {
  display: flex;
  gap: 4px;
  align-items: center;
  min-height: 44px;
  margin-left: -6px;
  color: var(--text-secondary);
  font-size: 14px;
}
.document-list,
.panel-actions {
  display: grid;
  gap: 8px;
}
.document-list a {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: var(--control-height);
  padding: 8px 14px;
  border-radius: var(--radius);
  background: var(--background);
  font-size: 14px;
  font-weight: 500;
}
.document-list a:hover {
  background: var(--divider);
}
.document-list a[aria-current='page'] {
  background: var(--navigation);
  color: #fff;
}
.document-list small {
  flex: none;
  margin-left: auto;
  font-weight: 400;
  opacity: 0.75;
}
.panel-actions {
  margin-top: auto;
}
@media screen and (max-width: 900px) {
  .sign-in,
  .workspace {
    display: block;
  }
  .sign-in-picture {
    padding: 16px 24px;
  }
  .sign-in-drawing,
  .sign-in-caption,
  .top-bar span,
  .project-date,
  .project-picture {
    display: none;
  }
  .project-list a {
    flex-wrap: wrap;
    gap: 8px 12px;
    padding: 12px 16px;
  }
  .project-name {
    flex-basis: 100%;
  }
  .project-total {
    margin-left: auto;
  }
  .panel {
    position: static;
    height: auto;
  }
}
