/* Derives HeroUI's variables from palettes.css. Uniwind requires each theme to declare
   every variable literally, so the four blocks are identical. */
@layer theme {
  :root {
    @variant light {
      --background: var(--palette-background);
      --surface: var(--palette-surface);
      --surface-secondary: var(--palette-surface-secondary);
      --foreground: var(--palette-foreground);
      --muted: var(--palette-muted);
      --border: var(--palette-border);
      --accent: var(--palette-accent);
      --accent-foreground: var(--palette-accent-foreground);
      --success: var(--palette-success);
      --danger: var(--palette-danger);
      --surface-foreground: var(--palette-foreground);
      --surface-secondary-foreground: var(--palette-foreground);
      --surface-tertiary: var(--palette-border);
      --surface-tertiary-foreground: var(--palette-foreground);
      --overlay: var(--palette-surface);
      --overlay-foreground: var(--palette-foreground);
      --default: var(--palette-surface-secondary);
      --default-foreground: var(--palette-foreground);
      --field-background: var(--palette-surface);
      --field-foreground: var(--palette-foreground);
      --field-placeholder: var(--palette-muted);
      --field-border: var(--palette-border);
      --success-foreground: var(--palette-surface);
      --warning: var(--palette-deal-saved);
      --warning-foreground: var(--palette-surface);
      --danger-foreground: var(--palette-surface);
      --segment: var(--palette-surface);
      --segment-foreground: var(--palette-foreground);
      --separator: var(--palette-border);
      --focus: var(--palette-accent);
      --link: var(--palette-accent);
      --backdrop: rgba(0, 0, 0, 0.5);
      --surface-shadow: 0 0 0 0 transparent;
      --field-shadow: 0 0 0 0 transparent;
      --overlay-shadow: 0 6px 20px 0 rgba(0, 0, 0, 0.22);
    }

    @variant dark {
      --background: var(--palette-background);
      --surface: var(--palette-surface);
      --surface-secondary: var(--palette-surface-secondary);
      --foreground: var(--palette-foreground);
      --muted: var(--palette-muted);
      --border: var(--palette-border);
      --accent: var(--palette-accent);
      --accent-foreground: var(--palette-accent-foreground);
      --success: var(--palette-success);
      --danger: var(--palette-danger);
      --surface-foreground: var(--palette-foreground);
      --surface-secondary-foreground: var(--palette-foreground);
      --surface-tertiary: var(--palette-border);
      --surface-tertiary-foreground: var(--palette-foreground);
      --overlay: var(--palette-surface);
      --overlay-foreground: var(--palette-foreground);
      --default: var(--palette-surface-secondary);
      --default-foreground: var(--palette-foreground);
      --field-background: var(--palette-surface);
      --field-foreground: var(--palette-foreground);
      --field-placeholder: var(--palette-muted);
      --field-border: var(--palette-border);
      --success-foreground: var(--palette-surface);
      --warning: var(--palette-deal-saved);
      --warning-foreground: var(--palette-surface);
      --danger-foreground: var(--palette-surface);
      --segment: var(--palette-surface);
      --segment-foreground: var(--palette-foreground);
      --separator: var(--palette-border);
      --focus: var(--palette-accent);
      --link: var(--palette-accent);
      --backdrop: rgba(0, 0, 0, 0.5);
      --surface-shadow: 0 0 0 0 transparent;
      --field-shadow: 0 0 0 0 transparent;
      --overlay-shadow: 0 6px 20px 0 rgba(0, 0, 0, 0.22);
    }

    @variant ocean {
      --background: var(--palette-background);
      --surface: var(--palette-surface);
      --surface-secondary: var(--palette-surface-secondary);
      --foreground: var(--palette-foreground);
      --muted: var(--palette-muted);
      --border: var(--palette-border);
      --accent: var(--palette-accent);
      --accent-foreground: var(--palette-accent-foreground);
      --success: var(--palette-success);
      --danger: var(--palette-danger);
      --surface-foreground: var(--palette-foreground);
      --surface-secondary-foreground: var(--palette-foreground);
      --surface-tertiary: var(--palette-border);
      --surface-tertiary-foreground: var(--palette-foreground);
      --overlay: var(--palette-surface);
      --overlay-foreground: var(--palette-foreground);
      --default: var(--palette-surface-secondary);
      --default-foreground: var(--palette-foreground);
      --field-background: var(--palette-surface);
      --field-foreground: var(--palette-foreground);
      --field-placeholder: var(--palette-muted);
      --field-border: var(--palette-border);
      --success-foreground: var(--palette-surface);
      --warning: var(--palette-deal-saved);
      --warning-foreground: var(--palette-surface);
      --danger-foreground: var(--palette-surface);
      --segment: var(--palette-surface);
      --segment-foreground: var(--palette-foreground);
      --separator: var(--palette-border);
      --focus: var(--palette-accent);
      --link: var(--palette-accent);
      --backdrop: rgba(0, 0, 0, 0.5);
      --surface-shadow: 0 0 0 0 transparent;
      --field-shadow: 0 0 0 0 transparent;
      --overlay-shadow: 0 6px 20px 0 rgba(0, 0, 0, 0.22);
    }

    @variant forest {
      --background: var(--palette-background);
      --surface: var(--palette-surface);
      --surface-secondary: var(--palette-surface-secondary);
      --foreground: var(--palette-foreground);
      --muted: var(--palette-muted);
      --border: var(--palette-border);
      --accent: var(--palette-accent);
      --accent-foreground: var(--palette-accent-foreground);
      --success: var(--palette-success);
      --danger: var(--palette-danger);
      --surface-foreground: var(--palette-foreground);
      --surface-secondary-foreground: var(--palette-foreground);
      --surface-tertiary: var(--palette-border);
      --surface-tertiary-foreground: var(--palette-foreground);
      --overlay: var(--palette-surface);
      --overlay-foreground: var(--palette-foreground);
      --default: var(--palette-surface-secondary);
      --default-foreground: var(--palette-foreground);
      --field-background: var(--palette-surface);
      --field-foreground: var(--palette-foreground);
      --field-placeholder: var(--palette-muted);
      --field-border: var(--palette-border);
      --success-foreground: var(--palette-surface);
      --warning: var(--palette-deal-saved);
      --warning-foreground: var(--palette-surface);
      --danger-foreground: var(--palette-surface);
      --segment: var(--palette-surface);
      --segment-foreground: var(--palette-foreground);
      --separator: var(--palette-border);
      --focus: var(--palette-accent);
      --link: var(--palette-accent);
      --backdrop: rgba(0, 0, 0, 0.5);
      --surface-shadow: 0 0 0 0 transparent;
      --field-shadow: 0 0 0 0 transparent;
      --overlay-shadow: 0 6px 20px 0 rgba(0, 0, 0, 0.22);
    }
  }
}
