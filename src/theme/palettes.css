@layer theme {
  :root {
    @variant light {
      --palette-background: #f5f5f6;
      --palette-surface: #ffffff;
      --palette-surface-secondary: #ebebed;
      --palette-foreground: #0b0b0c;
      --palette-muted: #63636a;
      --palette-border: #dedee1;
      --palette-accent: #0b0b0c;
      --palette-accent-foreground: #ffffff;
      --palette-success: #0a7440;
      --palette-danger: #c4202b;
      --palette-deal-unread: #1d6fe8;
      --palette-deal-read: #85858c;
      --palette-deal-saved: #c26a00;
    }

    @variant dark {
      --palette-background: #18191c;
      --palette-surface: #25272b;
      --palette-surface-secondary: #313338;
      --palette-foreground: #fafafa;
      --palette-muted: #abadb3;
      --palette-border: #3b3d44;
      --palette-accent: #ffffff;
      --palette-accent-foreground: #0b0b0c;
      --palette-success: #55d493;
      --palette-danger: #ff8a85;
      --palette-deal-unread: #5aa2ff;
      --palette-deal-read: #80848c;
      --palette-deal-saved: #ffb224;
    }

    @variant ocean {
      --palette-background: #071a2b;
      --palette-surface: #0e2a42;
      --palette-surface-secondary: #163854;
      --palette-foreground: #eef7fd;
      --palette-muted: #9db9ce;
      --palette-border: #214562;
      --palette-accent: #7fe0ee;
      --palette-accent-foreground: #04202e;
      --palette-success: #62e0b0;
      --palette-danger: #ff9a92;
      --palette-deal-unread: #4db5ff;
      --palette-deal-read: #718ba0;
      --palette-deal-saved: #ffbe55;
    }

    @variant forest {
      --palette-background: #e9f0e7;
      --palette-surface: #fafcf8;
      --palette-surface-secondary: #dce7d9;
      --palette-foreground: #102016;
      --palette-muted: #4f6355;
      --palette-border: #c8d6c5;
      --palette-accent: #1b4d30;
      --palette-accent-foreground: #f4faf2;
      --palette-success: #146c38;
      --palette-danger: #b3261e;
      --palette-deal-unread: #1769b5;
      --palette-deal-read: #728177;
      --palette-deal-saved: #b56000;
    }
  }
}
