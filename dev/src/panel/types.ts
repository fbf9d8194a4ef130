export interface PanelAction {
  label: string;
  run(): void | Promise<void>;
}
