/* The system UI of a phone: safe areas, status bar, home indicator, banners and the date picker. */

.phone {
  --inset-top: 20px;
  --inset-bottom: 0px;
  font-family: Inter_400Regular, system-ui, sans-serif;
  -webkit-font-smoothing: antialiased;
}

.phone * {
  scrollbar-width: none;
}

/* react-native-safe-area-context measures an element padded with env(), which a page cannot set. */
.phone > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.phone::before,
.phone::after {
  position: fixed;
  z-index: 10000;
  left: 50%;
  translate: -50%;
  background: #0b0b0b;
  pointer-events: none;
}

@media (min-height: 700px) {
  .phone {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }

  .phone::before {
    content: '';
    top: 10px;
    width: 104px;
    height: 30px;
    border-radius: 15px;
  }

  .phone::after {
    content: '';
    bottom: 8px;
    width: 134px;
    height: 5px;
    border-radius: 3px;
  }
}

.notification-banner {
  position: fixed;
  z-index: 9999;
  top: calc(var(--inset-top) + 4px);
  left: 8px;
  display: grid;
  grid-template-columns: 38px 1fr;
  gap: 0 12px;
  align-items: center;
  width: calc(100% - 16px);
  padding: 14px;
  border: 0;
  border-radius: 22px;
  background: #f4f4f2;
  box-shadow: 0 8px 32px rgb(0 0 0 / 22%);
  color: #0b0b0b;
  font: inherit;
  font-size: 14px;
  line-height: 19px;
  text-align: left;
  cursor: pointer;
}

.notification-banner strong,
.date-dialog label,
.date-dialog button {
  font-family: Inter_600SemiBold, system-ui, sans-serif;
  font-weight: normal;
}

.date-dialog {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin-bottom: 0;
  padding: 24px 20px calc(var(--inset-bottom) + 16px);
  border: 0;
  border-radius: 28px 28px 0 0;
}

.date-dialog::backdrop {
  background: rgb(11 11 11 / 45%);
}

.date-dialog form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 20px 12px;
}

.date-dialog label {
  display: grid;
  grid-column: span 2;
  gap: 16px;
  font-size: 22px;
}

.date-dialog :is(input, button) {
  height: 52px;
  padding: 0 16px;
  border: 0;
  border-radius: 26px;
  background: #f4f4f2;
  color: #0b0b0b;
  font-size: 17px;
}

.date-dialog input {
  border-radius: 16px;
  font-family: Inter_400Regular, system-ui, sans-serif;
}

.date-dialog button[type='submit'] {
  background: #0b0b0b;
  color: #fff;
}
