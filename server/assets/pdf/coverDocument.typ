// Entry point for the cover alone. `sys.inputs.data` is a Cover as JSON.
#import "cover.typ": render-cover
#import "theme.typ": apply-theme

#show: apply-theme
#render-cover(json(bytes(sys.inputs.data)))
