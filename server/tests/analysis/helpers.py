def get_values(items, key):
    return [item[key] for item in items]
