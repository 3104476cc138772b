@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';

@theme {
  --font-normal: 'Inter_400Regular';
  --font-medium: 'Inter_500Medium';
  --font-semibold: 'Inter_600SemiBold';
  --font-bold: 'Inter_700Bold';

  --text-xs: 12px;
  --text-xs--line-height: 16px;
  --text-sm: 13px;
  --text-sm--line-height: 18px;
  --text-base: 15px;
  --text-base--line-height: 21px;
  --text-lg: 17px;
  --text-lg--line-height: 23px;
  --text-xl: 20px;
  --text-xl--line-height: 26px;
  --text-2xl: 26px;
  --text-2xl--line-height: 32px;
  --text-3xl: 30px;
  --text-3xl--line-height: 36px;
  --text-4xl: 40px;
  --text-4xl--line-height: 48px;
  --text-7xl: 72px;
  --text-7xl--line-height: 84px;
}

@layer theme {
  :root {
    @variant light {
      --background: #f3f5f2;
      --surface: #ffffff;
      --overlay: #ffffff;
      --default: #ebeeea;
      --segment: #ffffff;
      --foreground: #131715;
      --default-foreground: #131715;
      --muted: #5c6660;
      --separator: #dfe4df;
      --switch-track: #b9c1bb;
      --accent-inverse: #43d69b;
      --danger-inverse: #ff7b72;
      --border: #dfe4df;
      --backdrop: #0000008c;
      --accent: #0a7550;
      --accent-foreground: #ffffff;
      --danger: #c22b2b;
      --danger-foreground: #ffffff;
      --mood: #a86400;
      --movement: #cf4317;
      --sleep: #5252d6;
      --vitals: #ce2a55;
      --nutrition: #0a72b8;
      --medications: #8241cc;
      --calm: #0a7a85;
      --cycle: #be2d87;
    }

    @variant dark {
      --background: #070908;
      --surface: #161a18;
      --overlay: #232926;
      --default: #232926;
      --segment: #39423d;
      --foreground: #f6f9f7;
      --default-foreground: #f6f9f7;
      --muted: #9ca7a1;
      --separator: #2a302d;
      --switch-track: #3c4440;
      --accent-inverse: #0a7550;
      --danger-inverse: #c22b2b;
      --border: #2a302d;
      --backdrop: #000000a6;
      --accent: #43d69b;
      --accent-foreground: #04150e;
      --danger: #ff7b72;
      --danger-foreground: #04150e;
      --mood: #fbbf45;
      --movement: #ff8657;
      --sleep: #9c9cff;
      --vitals: #ff7597;
      --nutrition: #55b9ff;
      --medications: #c598ff;
      --calm: #4bd3dc;
      --cycle: #ff85c8;
    }
  }
}

/* `static` keeps the variables that only useColor reads. */
@theme inline static {
  --color-inset: var(--default);
  --color-mood: var(--mood);
  --color-movement: var(--movement);
  --color-sleep: var(--sleep);
  --color-vitals: var(--vitals);
  --color-nutrition: var(--nutrition);
  --color-medications: var(--medications);
  --color-calm: var(--calm);
  --color-cycle: var(--cycle);
  --color-accent-inverse: var(--accent-inverse);
  --color-danger-inverse: var(--danger-inverse);
  --color-mood-fill: #fbbf45;
  --color-switch-thumb: #ffffff;
  --color-switch-track: var(--switch-track);
  --color-score-1: #e5646e;
  --color-score-2: #f09a52;
  --color-score-3: #f2c94c;
  --color-score-4: #8ccb6b;
  --color-score-5: #35b98a;
  --color-score-foreground: #131715;
}
