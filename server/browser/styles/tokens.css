/* The values of the app's design system, as listed in LOOK.md. */
@font-face {
  font-family: 'DM Sans';
  font-weight: 400;
  font-display: swap;
  src: url('/assets/fonts/DMSans-Regular.ttf');
}
@font-face {
  font-family: 'DM Sans';
  font-weight: 700;
  font-display: swap;
  src: url('/assets/fonts/DMSans-Bold.ttf');
}
@font-face {
  font-family: 'DM Sans';
  font-weight: 800;
  font-display: swap;
  src: url('/assets/fonts/DMSans-ExtraBold.ttf');
}

:root {
  color-scheme: light;
  --navy: #172e6e;
  --gold: #f5c451;
  --white: #ffffff;
  --hero-text-secondary: #d3def7;
  --success-gradient: linear-gradient(135deg, #08142e, #0f2f5c, #065f46);
  --pending-gradient: linear-gradient(135deg, #08142e, #14295e, #254ab0);
  --success-mark: #0ea673;

  --background: #f8fafc;
  --card: #ffffff;
  --input-fill: #f1f5f9;
  --text: #0f172a;
  --text-secondary: #475569;
  --placeholder: #5f6e85;
  --accent: #1e3a8a;
  --on-accent: #ffffff;
  --wordmark: #1e3a8a;
  --success: #046c4e;
  --warning: #92400e;
  --error: #b91c1c;
  --accent-soft: #e9ecf5;
  --neutral-soft: #e7eaee;
  --success-soft: #dfefe9;
  --warning-soft: #f8ebdd;
  --error-soft: #f9e3e3;
  --divider: #0f172a17;
  --control-border: #7c8aa0;
  --hero-border: #ffffff1f;
  --artwork-fill: #e3e8f2;
  --artwork-line: #cbd5e1;
  --glow-top: #e2ebfd;
  --glow-bottom: #f8f1df;
  --button-gradient: linear-gradient(135deg, #254ab0, #172e6e);
  --hero-gradient: linear-gradient(135deg, #172e6e, #254ab0);
  --card-shadow: 0 2px 8px #0f172a0d;
  --hero-shadow: 0 10px 24px #172e6e38;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --background: #040814;
    --card: #0d1730;
    --input-fill: #132040;
    --text: #f8fafc;
    --text-secondary: #a9b8d0;
    --placeholder: #8595b0;
    --accent: #f5c451;
    --on-accent: #040814;
    --wordmark: #f8fafc;
    --success: #34d399;
    --warning: #fbbf24;
    --error: #f87171;
    --accent-soft: #2d2f35;
    --neutral-soft: #212c45;
    --success-soft: #12303e;
    --warning-soft: #2c2d2e;
    --error-soft: #2c2338;
    --divider: #94a3b829;
    --control-border: #64748b;
    --hero-border: #f5c45159;
    --artwork-fill: #1a2b55;
    --artwork-line: #4d6190;
    --glow-top: #112449;
    --glow-bottom: #211e1a;
    --button-gradient: linear-gradient(135deg, #fde68a, #e9a92b);
    --hero-gradient: linear-gradient(135deg, #182a57, #0a1229);
    --card-shadow: none;
    --hero-shadow: none;
  }
}

.tone-neutral {
  --tone: var(--text-secondary);
  --tone-soft: var(--neutral-soft);
}
.tone-success {
  --tone: var(--success);
  --tone-soft: var(--success-soft);
}
.tone-warning {
  --tone: var(--warning);
  --tone-soft: var(--warning-soft);
}
.tone-error {
  --tone: var(--error);
  --tone-soft: var(--error-soft);
}
