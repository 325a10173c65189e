from flask_openapi import APIBlueprint

BLUEPRINTS: list[APIBlueprint] = []
