/** All that a technician is told about another location that holds a part. */
export interface SharedStock {
  location_name: string;
  assignee_names: string[];
  quantity: number;
}

export interface SharedStockResponse {
  /** Largest quantity first. */
  locations: SharedStock[];
}
